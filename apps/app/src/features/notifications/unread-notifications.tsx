import { Badge } from '@trades/ui';
import { useTexts } from '../../platform/language';
import { texts } from './texts';
import { useInbox } from './use-inbox';

export function UnreadNotifications() {
  const count = useInbox()?.filter(({ read }) => !read).length ?? 0;
  return <Badge count={count} label={useTexts(texts)('unread', { count })} />;
}
