import {useState, type ReactElement, type ReactNode} from 'react';
import {View, type StyleProp, type ViewStyle} from 'react-native';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {layoutStyles} from './layoutStyles';
import {Touchable} from './Touchable';

interface DisclosureProps {
  title: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A section that starts collapsed. */
export function Disclosure({
  title,
  style,
  children,
}: DisclosureProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <View style={style}>
      <Touchable
        aria-expanded={isExpanded}
        style={layoutStyles.row}
        onPress={() => setIsExpanded(!isExpanded)}>
        <AppText variant="label" style={layoutStyles.fill}>
          {title}
        </AppText>
        <Icon
          name={isExpanded ? 'chevron-up' : 'chevron-down'}
          size={13}
          color="textSecondary"
        />
      </Touchable>
      {isExpanded && children}
    </View>
  );
}
