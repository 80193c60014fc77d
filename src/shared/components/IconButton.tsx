import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Icon, type IconProps} from './Icon';
import {Touchable, type TouchableProps} from './Touchable';

interface IconButtonProps extends IconProps, TouchableProps {
  label: string;
}

export function IconButton({
  name,
  isOutlined,
  size = 20,
  color,
  label,
  ...props
}: IconButtonProps): ReactElement {
  return (
    <Touchable aria-label={label} style={styles.button} {...props}>
      <Icon name={name} isOutlined={isOutlined} size={size} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {alignItems: 'center', justifyContent: 'center'},
});
