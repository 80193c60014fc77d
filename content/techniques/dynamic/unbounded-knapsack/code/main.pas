// Nieograniczony problem plecakowy: przedmioty mogą się powtarzać.
// Wejście: n i pojemność W, a potem n par: dodatnia waga i wartość.
// Wyjście: największa wartość, a pod nią liczby sztuk kolejnych rodzajów.
program Main;

{$mode objfpc}{$H+}

const
  None = -1;

type
  TItem = record
    Weight: Integer;
    Value: Int64;
  end;

  TSolution = record
    Value: Int64;
    Quantities: array of Integer;
  end;

function SolveUnboundedKnapsack(const Items: array of TItem;
  Capacity: Integer): TSolution;
var
  Best: array of Int64 = nil;
  // Rodzaj ostatniej sztuki w najlepszym zestawie dla każdej pojemności.
  LastItem: array of Integer = nil;
  Candidate: Int64;
  C, I, Remaining: Integer;
begin
  SetLength(Best, Capacity + 1);
  SetLength(LastItem, Capacity + 1);
  for C := 0 to Capacity do
  begin
    LastItem[C] := None;
    for I := 0 to High(Items) do
      if Items[I].Weight <= C then
      begin
        // Mniejszy zestaw może już zawierać ten sam rodzaj.
        Candidate := Best[C - Items[I].Weight] + Items[I].Value;
        if Candidate > Best[C] then
        begin
          Best[C] := Candidate;
          LastItem[C] := I;
        end;
      end;
  end;

  Result.Value := Best[Capacity];
  Result.Quantities := nil;
  SetLength(Result.Quantities, Length(Items));
  Remaining := Capacity;
  while LastItem[Remaining] <> None do
  begin
    I := LastItem[Remaining];
    Inc(Result.Quantities[I]);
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

  Solution := SolveUnboundedKnapsack(Items, Capacity);

  WriteLn(Solution.Value);
  for I := 0 to Count - 1 do
  begin
    if I > 0 then
      Write(' ');
    Write(Solution.Quantities[I]);
  end;
  WriteLn;
end.
