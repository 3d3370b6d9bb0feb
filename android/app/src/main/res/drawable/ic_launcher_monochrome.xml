<!-- A themed icon uses only the alpha channel, so the check mark is transparent. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="132"
    android:viewportHeight="132">
    <group android:translateX="22" android:translateY="22">
        <path
            android:pathData="M21,30a9,9 0 1 0 18,0a9,9 0 1 0 -18,0z M21,58a9,9 0 1 0 18,0a9,9 0 1 0 -18,0z M49,58a9,9 0 1 0 18,0a9,9 0 1 0 -18,0z"
            android:strokeColor="#FFFFFF"
            android:strokeWidth="4" />
        <path
            android:pathData="M45,30a13,13 0 1 0 26,0a13,13 0 1 0 -26,0z M50.73,31.77L54.93,35.97A1.8,1.8 0 0 0 57.52,35.92L65.52,27.22A1.8,1.8 0 0 0 62.88,24.78L56.15,32.10L53.27,29.23A1.8,1.8 0 0 0 50.73,31.77z"
            android:fillColor="#FFFFFF"
            android:fillType="evenOdd" />
    </group>
</vector>
