appId: app.taival
name: Paused time is not counted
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
    text: Duration 0:00:[01]\d
