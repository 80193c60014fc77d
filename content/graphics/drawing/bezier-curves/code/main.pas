// Algorytm de Casteljau: przybliża krzywą Béziera łamaną.
// Wejście: stopień n, liczba odcinków k, a potem n + 1 punktów (pary x y).
// Wyjście: k + 1 punktów krzywej dla t = 0, 1/k, ..., 1.
program Main;

{$mode objfpc}{$H+}

type
  TPoint = record
    X, Y: Double;
  end;

  TPoints = array of TPoint;

function InterpolatePoints(const A, B: TPoint; T: Double): TPoint;
begin
  Result.X := (1 - T) * A.X + T * B.X;
  Result.Y := (1 - T) * A.Y + T * B.Y;
end;

function EvaluateBezier(const ControlPoints: TPoints; T: Double): TPoint;
var
  Points: TPoints;
  PointCount, I: Integer;
begin
  Points := Copy(ControlPoints);
  // Każda runda zostawia na początku kopii o jeden punkt mniej.
  for PointCount := High(Points) downto 1 do
    for I := 0 to PointCount - 1 do
      Points[I] := InterpolatePoints(Points[I], Points[I + 1], T);
  Result := Points[0];
end;

function FlattenBezier(const ControlPoints: TPoints;
  SegmentCount: Integer): TPoints;
var
  J: Integer;
begin
  Result := nil;
  SetLength(Result, SegmentCount + 1);
  // Dzielenie, inaczej niż sumowanie kroków, daje na końcu dokładnie T = 1.
  for J := 0 to SegmentCount do
    Result[J] := EvaluateBezier(ControlPoints, J / SegmentCount);
end;

var
  ControlPoints: TPoints;
  Point: TPoint;
  Degree, SegmentCount, I: Integer;
begin
  Read(Degree, SegmentCount);
  SetLength(ControlPoints, Degree + 1);
  for I := 0 to Degree do
    Read(ControlPoints[I].X, ControlPoints[I].Y);
  for Point in FlattenBezier(ControlPoints, SegmentCount) do
    WriteLn(Point.X:0:4, ' ', Point.Y:0:4);
end.
