// Suma podzbioru: wybiera elementy, które dają dokładnie sumę S.
// Wejście: n i S, a potem n nieujemnych liczb całkowitych.
// Wyjście: TAK, a pod nim indeksy wybranych elementów, albo NIE.
program Main;

{$mode objfpc}{$H+}

type
  TIntegers = array of Integer;

// Wpisuje rosnące indeksy do Indexes. Zwraca False, gdy podzbioru nie ma.
function SolveSubsetSum(const Values: array of Integer; Target: Integer;
  out Indexes: TIntegers): Boolean;
var
  Reachable: array of Boolean = nil;
  // Indeks elementu, dzięki któremu suma po raz pierwszy stała się osiągalna.
  ReachedBy: TIntegers = nil;
  I, S, Remaining: Integer;
begin
  Indexes := nil;
  SetLength(Reachable, Target + 1);
  SetLength(ReachedBy, Target + 1);
  Reachable[0] := True;
  for I := 0 to High(Values) do
    // Od największej sumy, żeby nie dodać tego elementu dwa razy.
    for S := Target downto Values[I] do
      if Reachable[S - Values[I]] and not Reachable[S] then
      begin
        Reachable[S] := True;
        ReachedBy[S] := I;
      end;
  if not Reachable[Target] then
    Exit(False);

  Remaining := Target;
  while Remaining > 0 do
  begin
    I := ReachedBy[Remaining];
    Insert(I, Indexes, 0);
    Dec(Remaining, Values[I]);
  end;
  Result := True;
end;

var
  Values, Indexes: TIntegers;
  Count, Target, I: Integer;
begin
  Read(Count, Target);
  SetLength(Values, Count);
  for I := 0 to Count - 1 do
    Read(Values[I]);

  if SolveSubsetSum(Values, Target, Indexes) then
  begin
    WriteLn('TAK');
    for I := 0 to High(Indexes) do
    begin
      if I > 0 then
        Write(' ');
      Write(Indexes[I]);
    end;
    WriteLn;
  end
  else
    WriteLn('NIE');
end.
