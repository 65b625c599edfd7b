/** Call it before the page opens. The list grows by the type of each event that the page gets. */
export function eventTypesReaching(page) {
  const types = [];
  page.on('websocket', (socket) =>
    socket.on('framereceived', ({ payload }) => {
      if (typeof payload === 'string') types.push(JSON.parse(payload).type);
    })
  );
  return types;
}
