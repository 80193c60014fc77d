// Punkt w wielokącie: liczy przecięcia brzegu z półprostą biegnącą w prawo.
// Wejście: n i q, n kolejnych wierzchołków x y, a potem q punktów x y.
// Wyjście: dla każdego punktu TAK (wnętrze), BRZEG albo NIE.
program Main;

{$mode objfpc}{$H+}

type
  TPoint = record
    X, Y: Int64;
  end;
  TPolygon = array of TPoint;
  TLocation = (Inside, Boundary, Outside);

function IsBetween(const U, V, P: TPoint): Boolean;
begin
  // Punkt prostej leży poza odcinkiem, gdy ma oba końce po jednej stronie.
  Result := (U.X - P.X) * (V.X - P.X) + (U.Y - P.Y) * (V.Y - P.Y) <= 0;
end;

function LocateInPolygon(const Polygon: TPolygon; const P: TPoint): TLocation;
var
  U, V: TPoint;
  Cross: Int64;
  CrossingCount: Integer;
  IsUpward, IsDownward: Boolean;
begin
  CrossingCount := 0;
  U := Polygon[High(Polygon)];
  for V in Polygon do
  begin
    Cross := (V.X - U.X) * (P.Y - U.Y) - (V.Y - U.Y) * (P.X - U.X);
    if (Cross = 0) and IsBetween(U, V, P) then
      Exit(Boundary);
    // Wierzchołek na wysokości P traktujemy jak leżący pod półprostą.
    IsUpward := (U.Y <= P.Y) and (P.Y < V.Y);
    IsDownward := (V.Y <= P.Y) and (P.Y < U.Y);
    if (IsUpward and (Cross > 0)) or (IsDownward and (Cross < 0)) then
      Inc(CrossingCount);
    U := V;
  end;
  if Odd(CrossingCount) then
    Result := Inside
  else
    Result := Outside;
end;

const
  Labels: array[TLocation] of string = ('TAK', 'BRZEG', 'NIE');

var
  Polygon: TPolygon;
  P: TPoint;
  N, Q, I: Integer;
begin
  Read(N, Q);
  SetLength(Polygon, N);
  for I := 0 to N - 1 do
    Read(Polygon[I].X, Polygon[I].Y);
  for I := 1 to Q do
  begin
    Read(P.X, P.Y);
    WriteLn(Labels[LocateInPolygon(Polygon, P)]);
  end;
end.
