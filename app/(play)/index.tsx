export default function NoPanel(): null {
  return null;
}
