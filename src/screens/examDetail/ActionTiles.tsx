import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { MenuAction } from '../../components/ActionSheet';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Column from '../../components/Column';
import Row from '../../components/Row';
import Touchable from '../../components/Touchable';
import { radii, sizes, spacing, useAppTheme } from '../../theme';

const MIN_TILE_WIDTH = 136;

interface ActionTilesProps {
  actions: MenuAction[];
}

export default function ActionTiles({ actions }: ActionTilesProps): ReactElement {
  const { palette } = useAppTheme();
  const { width, fontScale } = useWindowDimensions();
  const minWidth = Math.min(MIN_TILE_WIDTH * fontScale, width - 2 * spacing.lg);

  return (
    <Row canWrap align="stretch">
      {actions.map(({ label, description, icon: Icon, isDisabled, onPress }) => (
        <Touchable
          key={label}
          disabled={isDisabled}
          onPress={() => onPress()}
          style={[styles.touchTarget, { minWidth }]}
        >
          <Card style={[styles.tile, isDisabled && { backgroundColor: palette.background }]}>
            <View
              style={[
                styles.icon,
                { backgroundColor: isDisabled ? palette.surfaceVariant : palette.accentSubtle },
              ]}
            >
              <Icon size={18} color={isDisabled ? palette.textSecondary : palette.onAccentSubtle} />
            </View>
            <Column flex={1}>
              <AppText variant="label" color={isDisabled ? 'textSecondary' : 'text'}>
                {label}
              </AppText>
              {description ? (
                <AppText variant="caption" color="textSecondary">
                  {description}
                </AppText>
              ) : null}
            </Column>
          </Card>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  touchTarget: { flexGrow: 1, flexBasis: '40%' },
  tile: {
    flexGrow: 1,
    minHeight: sizes.listRow,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingVertical: spacing.sm,
    paddingLeft: spacing.sm,
    paddingRight: 2,
  },
  icon: { padding: spacing.sm, borderRadius: radii.full },
});
