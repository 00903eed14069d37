appId: app.taival
name: A swiped trace can be deleted, and leaves the map's picker
---
- runFlow: ../subflows/record-trace.yaml
- swipe:
    from:
      id: trace-row-.*
    direction: LEFT
- tapOn:
    id: swipe-delete-.*
- tapOn:
    id: dialog-confirm
- assertVisible:
    id: traces-empty
- tapOn:
    id: tab-Map
- tapOn:
    text: Stored trace
- assertVisible:
    id: trace-picker
- assertVisible: No traces yet — start one from the dashboard
