appId: app.taival
name: A trace without points is discarded
---
- runFlow: ../subflows/launch-fresh-install.yaml
# Stop appears under the right end of Start, so the second tap comes before a second fix.
- doubleTapOn:
    id: trip-start
    point: 90%,50%
- assertVisible: The trace was too short to save.
