/**
 * Makes what a socket is sent in one tick leave as one TCP write, such as a sender's `message.new`
 * and its acknowledgement. Engine.IO writes each packet alone, and has no option for this.
 */
export function joinWrites({ conn, request }) {
  const flush = conn.flush.bind(conn);
  let scheduled = false;

  function flushTogether() {
    scheduled = false;
    request.socket.cork();
    flush();
    request.socket.uncork();
  }

  conn.flush = () => {
    if (scheduled || conn.writeBuffer.length === 0) return;
    scheduled = true;
    process.nextTick(flushTogether);
  };
}
