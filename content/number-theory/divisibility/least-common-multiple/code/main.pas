// Najmniejsza wspólna wielokrotność: oblicza NWW za pomocą NWD.
// Wejście: n, a potem n liczb całkowitych.
// Wyjście: NWW wszystkich liczb.
program Main;

{$mode objfpc}{$H+}

function ComputeGcd(A, B: Int64): Int64;
var
  Remainder: Int64;
begin
  while B <> 0 do
  begin
    Remainder := A mod B;
    A := B;
    B := Remainder;
  end;
  Result := Abs(A);
end;

function ComputeLcm(A, B: Int64): Int64;
begin
  if (A = 0) or (B = 0) then
    Exit(0);
  // Najpierw dzielimy, bo iloczyn A * B mógłby przepełnić typ.
  Result := Abs(A div ComputeGcd(A, B) * B);
end;

function ComputeLcmOfAll(const Values: array of Int64): Int64;
var
  Value: Int64;
begin
  Result := 1;
  for Value in Values do
    Result := ComputeLcm(Result, Value);
end;

var
  Values: array of Int64;
  Count, I: Integer;
begin
  Read(Count);
  SetLength(Values, Count);
  for I := 0 to Count - 1 do
    Read(Values[I]);
  WriteLn(ComputeLcmOfAll(Values));
end.
