import {SIZES} from '../../theme/tokens';
import {IconDisc} from './Icon';
import {SpringPressable} from './SpringPressable';

export function IconButton({icon, variant, size = SIZES.iconButton, ...pressableProps}) {
  return (
    <SpringPressable {...pressableProps}>
      <IconDisc name={icon} variant={variant} size={size} minSize={SIZES.touchTarget} />
    </SpringPressable>
  );
}
