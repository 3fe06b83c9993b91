- prompt: Which is a proper use of an emergency fund?
  options:
  - Repairing a roof after a storm
  - Paying the usual school fees
  - Buying shoes at half price
  - Buying gifts for a yearly festival
  correctIndex: 0
  explanation: It is unexpected, necessary and urgent. The others can be planned for or skipped.
- prompt: Which is the most suitable place for emergency money?
  options:
  - An account locked for two years
  - A separate account that you can use any day
  - A share in a plot of land
  - A loan to a cousin
  correctIndex: 1
  explanation: The money must be both safe and quickly available.
- prompt: You want 6,000 in eight months and already have 1,200. How much must you save each month?
  options:
  - '750'
  - '600'
  - '900'
  - '150'
  correctIndex: 1
  explanation: 'Only the missing part has to be saved: (6,000 − 1,200) ÷ 8 = 600.'
- prompt: What is the weakness of a group that pays out in turns as your only emergency fund?
  options:
  - It gives no reason to save regularly
  - It always charges high interest
  - Your turn may not come when you need it
  - Its payments are too frequent
  correctIndex: 2
  explanation: Emergencies do not follow the group's timetable.
- prompt: You have just spent half of your fund on urgent medicine. What should you do next?
  options:
  - Borrow to replace it at once
  - Spend the rest on a goal
  - Decide that saving does not work
  - Begin filling it again
  correctIndex: 3
  explanation: The fund did its job, and regular saving will prepare it for next time.
