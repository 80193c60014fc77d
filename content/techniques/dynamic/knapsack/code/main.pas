// Dyskretny problem plecakowy: każdy przedmiot wolno wziąć najwyżej raz.
// Wejście: n i pojemność W, a potem n par: waga i wartość.
// Wyjście: największa wartość, a pod nią indeksy wybranych przedmiotów.
program Main;

{$mode objfpc}{$H+}

type
  TItem = record
    Weight: Integer;
    Value: Int64;
  end;

  TSolution = record
    Value: Int64;
    Indexes: array of Integer;
  end;

function SolveKnapsack(const Items: array of TItem;
  Capacity: Integer): TSolution;
var
  Best: array of Int64 = nil;
  // Taken[I, C] mówi, czy przedmiot I poprawił wynik dla pojemności C.
  Taken: array of array of Boolean = nil;
  Candidate: Int64;
  I, C, Remaining: Integer;
begin
  SetLength(Best, Capacity + 1);
  SetLength(Taken, Length(Items), Capacity + 1);
  for I := 0 to High(Items) do
    // Malejąco: pola po lewej nie uwzględniają jeszcze tego przedmiotu.
    for C := Capacity downto Items[I].Weight do
    begin
      Candidate := Best[C - Items[I].Weight] + Items[I].Value;
      if Candidate > Best[C] then
      begin
        Best[C] := Candidate;
        Taken[I, C] := True;
      end;
    end;

  Result.Value := Best[Capacity];
  Result.Indexes := nil;
  Remaining := Capacity;
  for I := High(Items) downto 0 do
    if Taken[I, Remaining] then
    begin
      Insert(I, Result.Indexes, 0);
      Dec(Remaining, Items[I].Weight);
    end;
end;

var
  Items: array of TItem;
  Count, Capacity, I: Integer;
  Solution: TSolution;
begin
  Read(Count, Capacity);
  SetLength(Items, Count);
  for I := 0 to Count - 1 do
    Read(Items[I].Weight, Items[I].Value);

  Solution := SolveKnapsack(Items, Capacity);

  WriteLn(Solution.Value);
  for I := 0 to High(Solution.Indexes) do
  begin
    if I > 0 then
      Write(' ');
    Write(Solution.Indexes[I]);
  end;
  WriteLn;
end.
