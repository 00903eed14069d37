appId: app.taival
name: A 1 km walk measures 1 km at 5 km/h
---
- runFlow: ../subflows/launch-fresh-install.yaml
- tapOn:
    id: trip-start
- travel:
    points: ["60.16748,24.94775", "60.17197,24.94775", "60.17646,24.94775"]
    speed: 1.39
# Values are matched by accessibility label, because iOS hides the children of an accessible view.
- assertVisible:
    text: .*Distance (0\.9[89]|1\.0[0-2]).km.*
- assertVisible:
    text: Avg speed (4\.[89]|5\.[0-2]).km/h
