patterns:
  time: |
    (what time (is it|it is|is|be this|do you have)|(<whatIs> )?(the )(current |exact )?time( is)?|(<whatIs> )?current time|what (says|is) the time|wetin (be |the )*time( talk)?|(do you have|have you got|give me|check) the time|what time(?= now))( right now| now| here| today)?
    (what is )?time (now|right now|check)|time
  timeElsewhere: |
    (what time is it|what time it is|(<whatIs> )?(the )?(current |local )time|<whatIs>( the)? time|the time)( right now| now)? in .+
  date: |
    ((<whatIs>|<show>|remind me( of)?) )?(the |todays? |the current |current )date( is)?( today| now| of today)?|(<whatIs> )?date today|date|what is date
    (what|which) (day|date|month)( of the (week|month))? (is it|it is|is this|is today|today is|are we( in| on)?|be today|today)( today| now)?
    <whatIs> (today|the day( of the week)?( today)?|the (current )?month)|today is (what|which) (day|date)
  year: |
    (what|which) year (is it|it is|is this|are we( in)?|be this)( now)?|<whatIs> (the|this)( current)? year( now)?
  pastDate: |
    ((what|which) (day|date)( of the week)? was( it)?|what was the (date|day))( on| of)?( last)? {day=namedDay}
  countPastDays: |
    how (many days|long)( is it| has it been| have passed)? since( last)? {day=namedDay}
  otherDate: |
    (what|which) (day|date)( of the week)? (is|will|does)( it)?( be)?( on)? {day=namedDay}( be| fall on| on)?
    ((<whatIs>|what was|what will( be)?) )?(the (date|day)( is| be)?( on| of| for)? {day=namedDay}|{day=possessiveDay} date)
    {day=namedDay} (is (what|which) (day|date)|(what|which) (day|date) (is it|will it be))
  countDays: |
    how (many (more )?(days|weeks)|long)( is it| are there| are left| left| remain| remaining| to go)? (until|till|til|to|before|for) {day=namedDay}
replies:
  time:
    - It's {time}.
    - Your phone makes it {time}.
    - It's {time} right now.
  timeElsewhere:
    - I can only see this phone's clock, which says {time}. Your Clock app can show other cities.
  date:
    - It's {date}.
    - Today is {date}.
  year:
    - It's {year}.
    - We're in {year}.
  otherDate:
    - That's {date}.
    - My calendar says {date}.
  pastDate:
    - That was {date}.
  countDays:
    - '{count} to go. That’s {date}.'
    - It's {count} away, on {date}.
  countPastDays:
    - That was {count} ago, on {date}.
  isToday:
    - That's today!
