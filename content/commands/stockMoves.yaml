patterns:
  # These name the stock, so an unknown item is reported.
  remove: |
    (remove|take|deduct|subtract|minus|comot)( out)? {goods} (from|out of|off|for) <stock>
    (record |log )?stock out( of| for)? {goods}
    (record|log|add|enter)( a| the)? sales?( of| for)? {goods}
  add: |
    (add|put|enter|record) {goods} (<to>|in|into|for) <stock>
    (record |log )?(stock in|add( to)? <stock>|new stock)( of| for)? {goods}
    (<trader> )?(restock|restocked)( with)? {goods}
  sell: |
    (today |yesterday |this morning )?((record|note|log)( that)? (<trader> )?)?sold( out of| out| off)? {goods}
    (i |we )?(sell|sale|sales)( of)? (?=<number> )(?!.* (for|at) ){goods}
    (a |one |the )?(customer|somebody|someone|person)( just| don)? (bought|buy|took) {goods}
    (?=<number> ){goods}( (was|were|got|has been|have been))? sold( today)?
  reportSale: |
    (today |yesterday |this morning )?<trader> (sold|(?<=(don|just) )sell)( out of| out| off)? {goods}
  # The rest are ordinary talk unless they name an item and a quantity.
  receive: |
    (<trader> )?(received|receive|stocked) {goods}
    (bought|purchased) (?!.* for (my|me|myself|home)\b){goods}
    (add|added) (?!.* ((to|on|in|into) |(?!today)<date>)){goods}
    (the |my )?supplier( just| has| don)? (brought|bring|delivered|supplied) {goods}
    {goods}( just| has| have| don)? (arrived?|came in|delivered|land)( today)?
  mentionPurchase: |
    (today |yesterday )?(<trader> )?(bought|buy|purchased|(?<!have )got|added) (?!.* (to|on) ){goods}
    (a |one |the )?(customer|somebody|someone)( just| don)? (returned|return|brought back) {goods}
  mentionLoss: |
    (<trader> )?(used|gave out|gave away|threw away|removed?|deduct) {goods}
    {goods}( (is|are|was|were|got|has|have|don))? (spoilt|spoiled|spoil|expired|damaged|broke|broken)
    (rats?|mice|thieves|someone|somebody)( don)? (ate|chop|stole|spoilt|damaged) {goods}
  correctQuantity: |
    (no )?(i meant?|(it was|it is|na|make (it|that)|change (it|that) to)( actually)?) {goods=count}( not <number>| instead| actually)?
    no {goods=count}
replies:
  corrected:
    - Corrected to {quantity}. {item} is now at {balance}.
    - No problem, I've made it {quantity}. That puts {item} at {balance}.
  removed:
    - Recorded {quantity} out. {item} is down to {balance}.
    - Got it, {quantity} out. That leaves {item} at {balance}.
    - Noted, {quantity} out. {item} now stands at {balance}.
  removedToLow:
    - Recorded {quantity} out. {item} is down to {balance}, so it may be time to reorder.
    - Got it, {quantity} out. That leaves {item} running low at {balance}.
  removedToZero:
    - Recorded {quantity} out. That was the last of {item}.
    - Got it, {quantity} out. {item} is now out of stock.
  added:
    - Recorded {quantity} in. {item} is up to {balance}.
    - Got it, {quantity} in. That brings {item} to {balance}.
  recordedSeveral:
    - Recorded each of those. Here's where they stand.
    - All in your stock record now.
  mixed:
    - That sounds like stock going both out and in, so I've changed nothing. Tell me each in its own message.
  askWhich:
    - Which one was it, {items}?
    - Was that {items}?
  askWhichOfMany:
    - '{count} items match. Was it {items}? If not, tell me again with more of the name.'
  askQuantity:
    - How many {units} of {item} was that?
    - '{item}, got it. How many {units}?'
  confirmOut:
    - Shall I take {quantity} of {item} out of your stock?
    - Do you want {quantity} of {item} recorded as stock out?
  confirmIn:
    - Shall I add {quantity} of {item} to your stock?
    - Do you want {quantity} of {item} recorded as stock in?
  insufficient:
    - Your record has {item} at {balance}, so I can't take out {quantity}. Nothing's changed.
    - That's more than you have. {item} stands at {balance}, so I've changed nothing.
  invalidQuantity:
    - I can only record whole {units}, one or more. How many shall I put down?
  notFound:
    - I can't find “{query}” in your inventory, so I've changed nothing. Add it there and I'll keep count.
    - There's no “{query}” in your inventory yet, so nothing's recorded. Once you add it, just tell me what you sell.
