patterns:
  listSoldOut: |
    (<whatIs>|wetin don|(is )?anything|(what|which|any) (items?|products?|goods)( is| are)?) (out of stock|finish|finished|sold out)
  listLow: |
    (<whatIs>|wetin( dey| don)?|(is |is there )?anything|(what|which|any|are any) (items?|products?|goods|stock|things|ones?)( is| are| dey| don)?|<show> what is) ((running|getting) (low|out|short)|low|out of stock|almost (finished|out|gone)|about to (finish|run out)|finishing|finish|finished|sold out)( (in|on) <stock>)?
    ((<show>|<whatIs>|any|do i have)( any| my| the| on)? )?(low|out of) (stock|inventory)( items?| list| products| report| alerts?)?
    (<show> )?(the )?(items|products|goods)( that are)? (running low|low (in|on) stock|out of stock)
    (what|which( items)?|wetin) (do |should |must )?(i|we) (need to |have to |suppose |go )?(restock|reorder|re order)( today| now)?
    (what|which items|anything) needs? (restocking|reordering|(to be )?(restocked|reordered))
    what (am i|are we) (running )?(low on|out of|short of)
  summarize: |
    ((<show>|<whatIs>|how is)( in)? (my|our)|<show>( the)?|my) (stock|inventory)( list| levels?| summary| report| balance)?
    (stock|inventory) (list|levels?|summary|report|balance|value|check)
    (what do (i|we) have|what is|wetin (dey|i get|remain)|how many (items|products)( do (i|we) have| are)?)( left)? (in|for) <stock>
    (<whatIs>|how much is|<show>) (my|our|the) (total )?((stock|inventory) (worth|value)|(value|worth) of <stock>)
    how much (stock|inventory) (do (i|we) have|is left)|total stock( value)?
  count: |
    how (much|many)( of)?( {goods})??( (is|are)( there)?| (do |have )?(i|we)( still)? (have|get|got))?( still)? <left>( in <stock>)?( now| today)?
    (how (much|many)|what)( is| are)? <left> (of|for) {goods}
    how (much|many(?= <packaging>e?s of )) {goods} (do (i|we)( still)? have|have (i|we) got|(i|we) (have|get))( now)?
    {goods} (remain|left) how (many|much)
    ((<show>|<whatIs>) )?(the |my )?(current )?(stock|inventory)( level| count| balance)? (of|for) {goods}
    (check|<show> my|<whatIs> my) {goods} (stock|inventory)( level| count| balance)?
    (do (i|we)( still)? have|is there|are there|is|are)( any| enough)? {goods}( still| left)? in (stock|(my|our) (stock|inventory|shop|store))
  # These are ordinary talk unless they name an item.
  countIfListed: |
    how (many|much) {goods}( (do (i|we)( still)? have|have (i|we) got|(i|we) (have|get)|(is|are) there))?( now)?
    (do (i|we)( still)? have|have (i|we) got|(i|we) still get|is there|are there|any)( any| enough| still)? {goods}( <left>)?
    (is|are|has|have) {goods} (finished|running (low|out)|low|out of stock|available|sold out)
    (am i|are we) (running )?(out of|low on) {goods}
    ((<show>|<whatIs>) )?(the )?(quantity|balance|qty|number) of {goods}( <left>)?
    {goods} (stock( level)?|balance|quantity|qty|(still )?<left>)
    (check|stock|remaining) {goods}
replies:
  count:
    - '{item} is at {balance}.'
    - Your record has {item} at {balance}.
  countLow:
    - '{item} is down to {balance}. It may be time to reorder.'
    - '{item} is running low, at {balance}.'
  countZero:
    - '{item} is out of stock.'
    - There's no {item} left, going by your record.
  countSeveral:
    - '{count} match: {items}.'
    - 'I found {count}: {items}.'
  notFound:
    - I can't find “{query}” in your inventory. Add it there and I'll keep count.
    - There's no “{query}” in your inventory yet. Once it's in, I can tell you what's left.
  low:
    - '{count} running low: {items}.'
    - 'You have {count} to restock: {items}.'
  soldOut:
    - '{count} out of stock: {items}.'
  noneLow:
    - Nothing's running low. Your shelves are in good shape.
    - All good. Everything's above its reorder level.
  summary:
    - You have {count} in your inventory, worth {value} at cost, with {lowCount} running low.
    - 'Your stock is worth {value} at cost: {count}, with {lowCount} running low.'
  empty:
    - Your inventory is empty so far. Add your items there and I'll keep an eye on them.
    - There's nothing in your inventory yet. Once your items are in, ask me again.
