export default {
  offline: 'オフライン：チャットは再接続後に送信します',
  reconnecting: '再接続しています…',
  connected: '接続しました',
};
