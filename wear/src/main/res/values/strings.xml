<resources>
  <string name="metric_speed">Speed</string>
  <string name="metric_distance">Distance</string>
  <string name="metric_course">Course</string>
  <string name="metric_altitude">Altitude</string>
  <string name="action_start">Start</string>
  <string name="action_stop">Stop</string>
  <string name="action_pause">Pause</string>
  <string name="action_resume">Resume</string>
  <string name="action_reset">Reset</string>
  <string name="action_cancel">Cancel</string>
  <string name="reset_title">Reset the trip?</string>
  <string name="reset_message">Totals return to zero. An active trace is saved and stopped.</string>
  <string name="status_ready">Ready</string>
  <string name="status_logging">Logging</string>
  <string name="status_running">Trip running</string>
  <string name="status_paused">Paused</string>
  <string name="status_autoPaused">Auto-paused</string>
  <string name="status_waitingForGps">Waiting for GPS</string>
  <string name="status_needsApp">Open the app on your phone</string>
  <string name="status_connecting">Connecting…</string>
  <string name="status_notReachable">Phone not reachable</string>
  <string name="status_needsUpdate">Update Taival on your phone and watch</string>
  <string name="status_commandFailed">Not confirmed. Try again</string>
</resources>
