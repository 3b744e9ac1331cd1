import type { ReportInput } from '@lca/contract/moderation';
import { useNavigation } from '@react-navigation/native';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactNode } from 'react';
import { IconButton } from './button';

export function ReportButton({
  targetType,
  targetId,
}: Pick<ReportInput, 'targetType' | 'targetId'>): ReactNode {
  const navigation = useNavigation();
  return (
    <IconButton
      icon={Flag}
      color="muted"
      label={`Report this ${targetType}`}
      onPress={() => navigation.navigate('Report', { targetType, targetId })}
    />
  );
}
