appId: app.taival
name: A swiped trace can be deleted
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
