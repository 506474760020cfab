import {AppText} from './AppText';

export function Disclaimer() {
  return (
    <AppText
      variant="badge"
      weight="regular"
      color="secondaryText"
      align="center">
      Wayblock is not an official Minecraft product. It is not approved by or
      associated with Mojang or Microsoft.
    </AppText>
  );
}
