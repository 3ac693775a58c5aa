export function NotificationRouter() {
  return null;
}
