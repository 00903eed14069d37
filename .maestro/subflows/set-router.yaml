appId: app.taival
---
- tapOn:
    id: open-settings
- scrollUntilVisible:
    element:
      id: router-url
- tapOn:
    id: router-url
- tapOn:
    id: server-address
- inputText: ${MAESTRO_ROUTER_URL}
- tapOn:
    id: dialog-confirm
- tapOn:
    id: go-back
