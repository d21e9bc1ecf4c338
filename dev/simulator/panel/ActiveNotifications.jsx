import { Button } from '../controls/Button';
import { useDeviceState, useSimulator } from '../SimulatorContext';

function NotificationItem({ notification }) {
  const { clock, notificationListener, speechEngine } = useSimulator().adapters;
  const isCall = notification.category === 'call';

  function answerCall() {
    speechEngine.hasCallInProgress = true;
    notificationListener.postNotification({
      ...notification,
      text: 'Call in progress',
      isRingingCall: false,
      postedAt: clock.getTime(),
    });
  }

  function removeNotification() {
    if (isCall && !notification.isRingingCall) {
      speechEngine.hasCallInProgress = false;
    }
    notificationListener.removeNotification(notification.key);
  }

  return (
    <li>
      <span className="two-line-text">
        <span>{notification.title}</span> <small>{notification.text}</small>
      </span>
      {notification.isRingingCall && (
        <Button variant="text" onClick={answerCall}>
          Answer
        </Button>
      )}
      <Button variant="text" onClick={removeNotification}>
        {isCall ? 'Hang up' : 'Dismiss'}
      </Button>
    </li>
  );
}

export function ActiveNotifications() {
  const { activeNotifications } = useDeviceState();
  if (activeNotifications.length === 0) {
    return null;
  }
  return (
    <ul className="active-notifications" aria-label="Active notifications">
      {activeNotifications.toReversed().map(notification => (
        <NotificationItem key={notification.key} notification={notification} />
      ))}
    </ul>
  );
}
