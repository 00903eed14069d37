appId: app.taival
name: Export opens the share sheet
---
- runFlow: ../subflows/record-trace.yaml
- tapOn:
    id: trace-row-.*
- tapOn:
    id: export-gpx
- assertVisible:
    text: .*trek\.gpx|Save to Files
