import Button from "../ui/Button";

export default function RestoreButton({ purchase, style }) {
  return (
    <Button
      testID="restore"
      label="Restore purchase"
      busy={purchase.running === "restore"}
      style={style}
      onPress={purchase.restore}
    />
  );
}
