// Interpolacja Lagrange'a: oblicza wartości wielomianu interpolacyjnego.
// Wejście: n i q, potem n par x y, a na końcu q argumentów.
// Wyjście: q wartości wielomianu albo BRAK, gdy węzeł się powtarza.
program Main;

{$mode objfpc}{$H+}

type
  TPoint = record
    X, Y: Double;
  end;

function InterpolateLagrange(const Points: array of TPoint; T: Double): Double;
var
  I, J: Integer;
  Weight: Double;
begin
  Result := 0;
  for I := 0 to High(Points) do
  begin
    // Waga wynosi 1 w węźle I, a 0 w każdym innym węźle.
    Weight := 1;
    for J := 0 to High(Points) do
      if J <> I then
        Weight := Weight * (T - Points[J].X) / (Points[I].X - Points[J].X);
    Result := Result + Points[I].Y * Weight;
  end;
end;

function HasDuplicateNodes(const Points: array of TPoint): Boolean;
var
  I, J: Integer;
begin
  for I := 1 to High(Points) do
    for J := 0 to I - 1 do
      if Points[I].X = Points[J].X then
        Exit(True);
  Result := False;
end;

var
  Points: array of TPoint = nil;
  N, QueryCount, I: Integer;
  T: Double;
begin
  Read(N, QueryCount);
  SetLength(Points, N);
  for I := 0 to N - 1 do
    Read(Points[I].X, Points[I].Y);
  if HasDuplicateNodes(Points) then
    WriteLn('BRAK')
  else
    for I := 1 to QueryCount do
    begin
      Read(T);
      WriteLn(InterpolateLagrange(Points, T):0:6);
    end;
end.
