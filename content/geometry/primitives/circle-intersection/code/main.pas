// Przecięcie okręgów: znajduje punkty wspólne dwóch okręgów.
// Wejście: q, a potem q par okręgów (całkowite trójki x y r, r > 0).
// Wyjście: liczba punktów i ich współrzędne albo INF (ten sam okrąg).
program Main;

{$mode objfpc}{$H+}

type
  TCircle = record
    X, Y, Radius: Int64;
  end;
  TPoint = record
    X, Y: Double;
  end;
  TPoints = array of TPoint;

function CreatePoint(X, Y: Double): TPoint;
begin
  Result.X := X;
  Result.Y := Y;
end;

// Okręgi A i B nie mogą się pokrywać.
function IntersectCircles(const A, B: TCircle): TPoints;
var
  Dx, Dy, SquaredDistance, OuterSlack, InnerSlack: Int64;
  Denominator, T, K: Double;
  Midpoint, Left, Right: TPoint;
begin
  Dx := B.X - A.X;
  Dy := B.Y - A.Y;
  // O liczbie punktów decydują znaki dwóch dokładnych liczb całkowitych.
  SquaredDistance := Sqr(Dx) + Sqr(Dy);
  OuterSlack := Sqr(A.Radius + B.Radius) - SquaredDistance;
  InnerSlack := SquaredDistance - Sqr(A.Radius - B.Radius);
  if (OuterSlack < 0) or (InnerSlack < 0) then
    Exit(nil);

  Denominator := 2 * SquaredDistance;
  T := (SquaredDistance + Sqr(A.Radius) - Sqr(B.Radius)) / Denominator;
  Midpoint := CreatePoint(A.X + T * Dx, A.Y + T * Dy);
  if (OuterSlack = 0) or (InnerSlack = 0) then
    Exit([Midpoint]);

  // Ze środka cięciwy idziemy w obie strony wzdłuż wektora (-Dy, Dx).
  // Pierwiastki liczymy osobno, bo iloczyn może przekroczyć 64 bity.
  K := Sqrt(OuterSlack) * Sqrt(InnerSlack) / Denominator;
  Left := CreatePoint(Midpoint.X - K * Dy, Midpoint.Y + K * Dx);
  Right := CreatePoint(Midpoint.X + K * Dy, Midpoint.Y - K * Dx);
  Result := [Left, Right];
end;

var
  A, B: TCircle;
  Points: TPoints;
  Point: TPoint;
  QueryCount, I: Integer;
begin
  Read(QueryCount);
  for I := 1 to QueryCount do
  begin
    Read(A.X, A.Y, A.Radius, B.X, B.Y, B.Radius);
    if (A.X = B.X) and (A.Y = B.Y) and (A.Radius = B.Radius) then
      WriteLn('INF')
    else
    begin
      Points := IntersectCircles(A, B);
      Write(Length(Points));
      for Point in Points do
        Write(' ', Point.X:0:4, ' ', Point.Y:0:4);
      WriteLn;
    end;
  end;
end.
