-- The one definition of who can see a card. `can_act` is false for those who see it only through an alarm.
create view card_readers as
select c.id as card_id, c.ecosystem_id, m.user_id, m.role, holder.can_act
from cards c
join memberships m on m.ecosystem_id = c.ecosystem_id
cross join lateral (
  select exists (
    select from messages message
    join conversation_readers reader on reader.conversation_id = message.conversation_id
    where message.card_id = c.id and reader.user_id = m.user_id
  ) as can_act
) holder
where holder.can_act or exists (select from alarms a where a.card_id = c.id);
