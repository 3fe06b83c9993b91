import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Colors } from '../theme/colors';
import { RADIUS } from '../theme/layout';
import { useStyles } from '../theme/useStyles';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';
import { Row } from './Stack';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  description?: string;
  action?: ButtonProps;
  secondaryAction?: ButtonProps;
}

export function EmptyState({
  icon,
  title,
  description,
  action,
  secondaryAction,
}: EmptyStateProps): ReactNode {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.container}>
      <View style={styles.iconCircle}>
        <Icon name={icon} size={26} color="textMuted" />
      </View>
      <AppText variant="subheading" isCentered>
        {title}
      </AppText>
      {description ? (
        <AppText variant="caption" color="textMuted" isCentered>
          {description}
        </AppText>
      ) : null}
      <Row isWrapping gap={8} style={styles.actions}>
        {action && <Button size="small" {...action} />}
        {secondaryAction && (
          <Button size="small" variant="secondary" {...secondaryAction} />
        )}
      </Row>
    </View>
  );
}

function createStyles(colors: Colors) {
  return StyleSheet.create({
    container: {
      flexGrow: 1,
      alignSelf: 'center',
      justifyContent: 'center',
      width: '88%',
      maxWidth: 300,
      gap: 6,
      paddingVertical: 32,
    },
    iconCircle: {
      alignSelf: 'center',
      marginBottom: 8,
      padding: 17,
      borderRadius: RADIUS.pill,
      backgroundColor: colors.softFill,
    },
    actions: { justifyContent: 'center', marginTop: 10 },
  });
}
