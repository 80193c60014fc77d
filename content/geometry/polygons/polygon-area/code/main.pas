// Wzory Gaussa i Picka: pole wielokąta prostego i jego punkty kratowe.
// Wejście: n, a potem n kolejnych wierzchołków x y.
// Wyjście: pole, a pod nim liczby punktów kratowych brzegu i wnętrza.
program Main;

{$mode objfpc}{$H+}

type
  TPoint = record
    X, Y: Int64;
  end;
  TPolygon = array of TPoint;

// Zwraca podwojone pole, ujemne przy obiegu zgodnym z zegarem.
function ComputeShoelaceSum(const Polygon: TPolygon): Int64;
var
  A, B: TPoint;
begin
  Result := 0;
  A := Polygon[High(Polygon)];
  for B in Polygon do
  begin
    Inc(Result, A.X * B.Y - B.X * A.Y);
    A := B;
  end;
end;

function ComputeGcd(A, B: Int64): Int64;
begin
  if B = 0 then
    Result := Abs(A)
  else
    Result := ComputeGcd(B, A mod B);
end;

function CountBoundaryPoints(const Polygon: TPolygon): Int64;
var
  A, B: TPoint;
begin
  Result := 0;
  A := Polygon[High(Polygon)];
  for B in Polygon do
  begin
    // NWD liczy punkty boku bez końca, który należy do następnego boku.
    Inc(Result, ComputeGcd(B.X - A.X, B.Y - A.Y));
    A := B;
  end;
end;

function CountInteriorPoints(DoubledArea, BoundaryCount: Int64): Int64;
begin
  // Wzór Picka pomnożony przez 2 to 2S = 2W + B - 2.
  Result := (DoubledArea - BoundaryCount + 2) div 2;
end;

var
  Polygon: TPolygon;
  N, I: Integer;
  DoubledArea, BoundaryCount: Int64;
begin
  Read(N);
  SetLength(Polygon, N);
  for I := 0 to N - 1 do
    Read(Polygon[I].X, Polygon[I].Y);

  DoubledArea := Abs(ComputeShoelaceSum(Polygon));
  BoundaryCount := CountBoundaryPoints(Polygon);

  WriteLn(DoubledArea / 2:0:1);
  WriteLn(BoundaryCount, ' ', CountInteriorPoints(DoubledArea, BoundaryCount));
end.
