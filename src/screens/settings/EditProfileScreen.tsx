// STUB
export default function EditProfileScreen(): null {
  return null;
}
