<resources>
  <string name="app_name">Travel Survival Kit</string>

  <string name="widget_name">Trip countdown</string>
  <string name="widget_description">Days to China, checklist progress and your next blocking task.</string>
  <string name="widget_your_trip">Your trip</string>
  <string name="widget_no_trip">Not set up yet</string>
  <string name="widget_no_date">No date yet</string>
  <string name="widget_arrived">Arrived</string>
  <string name="widget_in_china">in China</string>
  <string name="widget_until_china">until China</string>
  <string name="widget_next_task">NEXT BLOCKING TASK</string>
  <string name="widget_set_up">Tap to set up your trip</string>
  <string name="widget_all_done">Checklist all done</string>
  <string name="widget_nothing_blocking">Nothing blocks your trip</string>
</resources>
