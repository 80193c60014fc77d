// Liczby Catalana: zliczają poprawne nawiasowania z n par nawiasów.
// Wejście: liczba n od 0 do 35.
// Wyjście: liczby od C(0) do C(n) w jednym wierszu.
program Main;

{$mode objfpc}{$H+}

type
  TSequence = array of Int64;

// C(36) nie mieści się już w typie Int64.
function CatalanNumbers(N: Integer): TSequence;
var
  Pairs, Inner: Integer;
begin
  Result := nil;
  SetLength(Result, N + 1);
  Result[0] := 1;
  for Pairs := 1 to N do
    // W napisie (A)B część A ma Inner par, a część B pozostałe.
    for Inner := 0 to Pairs - 1 do
      Inc(Result[Pairs], Result[Inner] * Result[Pairs - 1 - Inner]);
end;

var
  N, I: Integer;
  Catalan: TSequence;
begin
  Read(N);
  Catalan := CatalanNumbers(N);
  for I := 0 to N - 1 do
    Write(Catalan[I], ' ');
  WriteLn(Catalan[N]);
end.
