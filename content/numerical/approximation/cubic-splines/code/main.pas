// Naturalna funkcja sklejana trzeciego stopnia: gładko łączy dane punkty.
// Wejście: n >= 2 i q, potem n par x y (x rosnąco) oraz q argumentów.
// Wyjście: q wartości funkcji sklejanej, po jednej w wierszu.
program Main;

{$mode objfpc}{$H+}

type
  TVector = array of Double;

  TCubicSpline = record
    X, Y, Moments: TVector;
  end;

// Wyznacza drugie pochodne w węzłach (`Moments`) algorytmem Thomasa.
function BuildCubicSpline(const X, Y: TVector): TCubicSpline;
var
  H: TVector = nil;
  Slopes: TVector = nil;
  Diagonal: TVector = nil;
  RightSide: TVector = nil;
  Moments: TVector = nil;
  N, I: Integer;
  Factor: Double;
begin
  N := Length(X);
  SetLength(H, N - 1);
  SetLength(Slopes, N - 1);
  for I := 0 to N - 2 do
  begin
    H[I] := X[I + 1] - X[I];
    Slopes[I] := (Y[I + 1] - Y[I]) / H[I];
  end;
  SetLength(Diagonal, N);
  SetLength(RightSide, N);
  for I := 1 to N - 2 do
  begin
    Diagonal[I] := 2 * (H[I - 1] + H[I]);
    RightSide[I] := 6 * (Slopes[I] - Slopes[I - 1]);
    if I > 1 then
    begin
      Factor := H[I - 1] / Diagonal[I - 1];
      Diagonal[I] := Diagonal[I] - Factor * H[I - 1];
      RightSide[I] := RightSide[I] - Factor * RightSide[I - 1];
    end;
  end;
  // Na obu końcach zostają zera: to warunek naturalny.
  SetLength(Moments, N);
  for I := N - 2 downto 1 do
    Moments[I] := (RightSide[I] - H[I] * Moments[I + 1]) / Diagonal[I];
  Result.X := X;
  Result.Y := Y;
  Result.Moments := Moments;
end;

// Zwraca indeks od 0 do N - 2, także dla T równego ostatniemu węzłowi.
function FindInterval(const X: TVector; T: Double): Integer;
var
  Left, Right, Middle: Integer;
begin
  Left := 0;
  Right := High(X);
  while Right - Left > 1 do
  begin
    Middle := Left + (Right - Left) div 2;
    if X[Middle] <= T then
      Left := Middle
    else
      Right := Middle;
  end;
  Result := Left;
end;

function EvaluateCubicSpline(const Spline: TCubicSpline; T: Double): Double;
var
  I: Integer;
  H, U, V, Correction: Double;
begin
  I := FindInterval(Spline.X, T);
  H := Spline.X[I + 1] - Spline.X[I];
  V := (T - Spline.X[I]) / H;
  U := 1 - V;
  Correction := (U * U * U - U) * Spline.Moments[I] +
    (V * V * V - V) * Spline.Moments[I + 1];
  Result := U * Spline.Y[I] + V * Spline.Y[I + 1] + Correction * Sqr(H) / 6;
end;

var
  X: TVector = nil;
  Y: TVector = nil;
  Spline: TCubicSpline;
  N, QueryCount, I: Integer;
  T: Double;
begin
  Read(N, QueryCount);
  SetLength(X, N);
  SetLength(Y, N);
  for I := 0 to N - 1 do
    Read(X[I], Y[I]);
  Spline := BuildCubicSpline(X, Y);
  for I := 1 to QueryCount do
  begin
    Read(T);
    WriteLn(EvaluateCubicSpline(Spline, T):0:6);
  end;
end.
