/** Seats an owner on the council of their first lot's building. `term` may have `startsOn`, `endsOn` and `isChair`. */
export const seatOnCouncil = ({ staff }, { user, lot }, term) =>
  staff.ok.post(`/buildings/${lot.buildingId}/council`, { userId: user.id, ...term });

/** A new owner in the building, who sits on its council. The client also has `seat`. */
export async function createCouncilMember(t, buildingId, term) {
  const owner = await t.createOwner({ lots: [await t.createLot({ buildingId })] });
  return { ...owner, seat: await seatOnCouncil(t, owner, term) };
}
