import { View } from 'react-native';
import { createStylesHook } from '../../hooks/useTheme';
import DialogHost from './DialogHost';
import OverlayHost from './OverlayHost';
import TapShield from './TapShield';
import ToastHost from './ToastHost';

/** The layers above every screen, from lowest to highest. */
const AppShell = ({ children }) => {
  const styles = useStyles();
  return (
    <View style={styles.shell}>
      <OverlayHost>
        {children}
        <DialogHost />
      </OverlayHost>
      <ToastHost />
      <TapShield />
    </View>
  );
};

const useStyles = createStylesHook((colors) => ({
  shell: { flex: 1, overflow: 'hidden', backgroundColor: colors.background },
}));

export default AppShell;
