import { Column, Row } from '../../../components/Layout';
import { useIsWide } from '../../../components/theme';

/** Side by side in a wide window, else one above the other. @param {{ first: React.ReactNode, second: React.ReactNode }} props */
export function Columns({ first, second }) {
  const isWide = useIsWide();
  const Both = isWide ? Row : Column;
  return (
    <Both gap={isWide ? 'xxxl' : 'xl'} align={isWide ? 'flex-start' : undefined}>
      <Column gap="xl" fill={isWide}>
        {first}
      </Column>
      <Column gap="xl" fill={isWide}>
        {second}
      </Column>
    </Both>
  );
}
