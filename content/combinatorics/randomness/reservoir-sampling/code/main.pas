// Próbkowanie rezerwuarowe: losuje k liczb ze strumienia.
// Wejście: wiersz z k i ziarnem (od 1 do 2^31 - 2), a potem strumień liczb.
// Wyjście: wylosowana próbka w jednym wierszu.
program Main;

{$mode objfpc}{$H+}

uses
  Math;

const
  Multiplier = 48271;
  Modulus = 2147483647;

type
  TReservoir = record
    Sample: array of Integer;
    Capacity, SeenCount: Integer;
    RandomState: Int64;
  end;

function CreateReservoir(Capacity, Seed: Integer): TReservoir;
begin
  Result := Default(TReservoir);
  SetLength(Result.Sample, Capacity);
  Result.Capacity := Capacity;
  Result.RandomState := Seed;
end;

// Generator Lehmera: zwraca liczbę od 0 do Bound - 1.
function GenerateIndex(var State: Int64; Bound: Integer): Integer;
var
  Limit: Integer;
begin
  // Stany powyżej Limit odrzucamy, bo faworyzowałyby małe indeksy.
  Limit := Modulus - 1 - (Modulus - 1) mod Bound;
  repeat
    State := State * Multiplier mod Modulus;
  until State <= Limit;
  Result := (State - 1) mod Bound;
end;

procedure AddItem(var Reservoir: TReservoir; Item: Integer);
var
  Index: Integer;
begin
  Inc(Reservoir.SeenCount);
  if Reservoir.SeenCount <= Reservoir.Capacity then
    Reservoir.Sample[Reservoir.SeenCount - 1] := Item
  else
  begin
    // Element wchodzi z prawdopodobieństwem Capacity / SeenCount.
    Index := GenerateIndex(Reservoir.RandomState, Reservoir.SeenCount);
    if Index < Reservoir.Capacity then
      Reservoir.Sample[Index] := Item;
  end;
end;

var
  Reservoir: TReservoir;
  Capacity, Seed, Item, I: Integer;
begin
  Read(Capacity, Seed);
  Reservoir := CreateReservoir(Capacity, Seed);
  while not SeekEof do
  begin
    Read(Item);
    AddItem(Reservoir, Item);
  end;

  for I := 0 to Min(Capacity, Reservoir.SeenCount) - 1 do
  begin
    if I > 0 then
      Write(' ');
    Write(Reservoir.Sample[I]);
  end;
  WriteLn;
end.
