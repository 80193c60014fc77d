import {
  FontAwesome6,
  type FontAwesome6RegularIconName,
  type FontAwesome6SolidIconName,
} from '@react-native-vector-icons/fontawesome6/static';
import type {ReactElement} from 'react';
import type {Colors} from '../theme/colors';
import {useColors} from '../theme/ThemeProvider';

export type IconName = FontAwesome6SolidIconName;

export interface IconProps {
  name: IconName;
  /** Only for icons that FontAwesome also has in its regular style. */
  isOutlined?: boolean;
  size?: number;
  color?: keyof Colors;
}

export function Icon({
  name,
  isOutlined = false,
  size = 18,
  color = 'text',
}: IconProps): ReactElement {
  const props = {size, color: useColors()[color], 'aria-hidden': true};
  return isOutlined ? (
    <FontAwesome6
      iconStyle="regular"
      name={name as FontAwesome6RegularIconName}
      {...props}
    />
  ) : (
    <FontAwesome6 iconStyle="solid" name={name} {...props} />
  );
}
