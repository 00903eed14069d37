appId: app.taival
name: Movement during a pause is not counted
---
- runFlow: ../subflows/launch-fresh-install.yaml
- tapOn:
    id: trip-start
- tapOn:
    id: trip-pause
- runFlow: ../subflows/walk-north.yaml
- tapOn:
    id: trip-resume
- assertVisible:
    id: duration-value
    text: 0:00:[01]\d
