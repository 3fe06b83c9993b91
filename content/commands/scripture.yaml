patterns:
  findVerse: |
    (<give> )?(<some> )?(good |short |nice |random |daily |todays? )?({scripture=scriptureName} )?(?<!the )<verse>( (from|in|of) {scripture=scriptureName})?( of the day| for today| <about> {subject})??( (from|in) {scripture=scriptureName})?
    (<give> )?(<some> )?{subject=mood} ({scripture=scriptureName} )?<verse>( (from|in) {scripture=scriptureName})?
    (<give> )?(<some> )?({scripture=scriptureName} )?<verse> to {subject} me
    (<give> )?(<some> )?{scripture=scriptureName} (quotes?|words?|texts?|reading)( <about> {subject})?
    <give> (something|a quote|a word) from {scripture=scriptureName}( <about> {subject})?
    (what|wetin)( does| do| did)? ({scripture=scriptureName}|god|(the )?scriptures?) (says?|teach|teaches|talk)( us)? <about> {subject}
    {scripture=scriptureName} (on|about) {subject}
  quote: |
    ((<give>|<show>|what does|<whatIs>( in)?|wetin|recite|look up|go to|take me to|explain) )?(the )?(bible )?(verse |book of )?{reference=reference}( says?| talk| about)?( (in|from) the (bible|quran))?
replies:
  passage:
    - "{title} says:\n“{text}”"
    - "Here's {title}:\n“{text}”"
  excerpt:
    - "{title} begins:\n“{text}”\nTap below to read on."
    - "Here's how {title} opens:\n“{text}”\nThe rest is a tap away."
  verse:
    - "Here's one, from {title}:\n“{text}”"
    - "{title} comes to mind:\n“{text}”"
    - "You might like {title}:\n“{text}”"
  confirmReference:
    - Do you mean {title} in the Bible?
  askScripture:
    - Gladly. From the Bible or the Qur'an?
    - Of course. Would you like it from the Bible or the Qur'an?
  noVerse:
    - I couldn't find a verse on that. Try one plain word, like hope, patience or fear.
    - Nothing came up for that. A single word works best, like peace or forgiveness.
  noSuchVerse:
    - I know that book, but it has no such chapter and verse. Check the numbers and try me again.
    - Those numbers aren't in that book. Could one of them be a slip?
