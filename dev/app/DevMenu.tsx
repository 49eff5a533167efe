import { AppText } from '@hongpan/mobile/src/components/AppText';
import { Sheet } from '@hongpan/mobile/src/components/Sheet';
import { Touchable } from '@hongpan/mobile/src/components/Touchable';
import { RADIUS, SPACING } from '@hongpan/mobile/src/theme/layout';
import { createStylesHook } from '@hongpan/mobile/src/theme/useTheme';
import { useState } from 'react';
import { AccountControls } from './accounts/AccountControls';
import { PushControls } from './alerts/PushControls';
import type { DevServices } from './devServices';
import { MarketControls } from './MarketControls';

/** A tab in the left gutter, which opens the controls of the stand-ins. */
export function DevMenu({ services }: { services: DevServices }) {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <Touchable
        testID="dev-menu-button"
        aria-label="Dev menu"
        hitSlop={SPACING.sm}
        onPress={() => setIsOpen(true)}
        style={styles.button}
      >
        <AppText variant="figureCaption" color="selection" allowFontScaling={false}>
          {'D\nE\nV'}
        </AppText>
      </Touchable>
      {isOpen && (
        <Sheet title="Dev menu" onClose={() => setIsOpen(false)}>
          <AccountControls
            billingSandbox={services.billingSandbox}
            onSignedIn={() => setIsOpen(false)}
          />
          <PushControls pushSandbox={services.pushSandbox} />
          <MarketControls />
        </Sheet>
      )}
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  button: {
    position: 'absolute',
    top: '60%',
    left: 0,
    width: 14,
    alignItems: 'center',
    paddingVertical: SPACING.xs,
    borderTopRightRadius: RADIUS.tag,
    borderBottomRightRadius: RADIUS.tag,
    backgroundColor: colors.selectionBackground,
  },
}));
