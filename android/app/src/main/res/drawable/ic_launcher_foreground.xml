<!-- The shapes of src/assets/logo.svg, whose 88 units fill the visible 72dp. -->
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
            android:pathData="M45,30a13,13 0 1 0 26,0a13,13 0 1 0 -26,0z"
            android:fillColor="@color/brand_yellow" />
        <path
            android:pathData="M52,30.5l4.2,4.2l8,-8.7"
            android:strokeColor="@color/brand_navy"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="3.6" />
    </group>
</vector>
