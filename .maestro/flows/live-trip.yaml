appId: app.taival
name: A 1 km walk measures 1 km at 5 km/h
---
- runFlow: ../subflows/launch-fresh-install.yaml
- tapOn:
    id: trip-start
- travel:
    points: ["60.16748,24.94775", "60.17197,24.94775", "60.17646,24.94775"]
    speed: 1.39
- assertVisible:
    id: distance-value
    text: 0\.9[89]|1\.0[0-2]
- assertVisible:
    id: average-speed-value
    text: 4\.[89]|5\.[0-2]
