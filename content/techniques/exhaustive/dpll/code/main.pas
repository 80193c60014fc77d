// Algorytm DPLL: rozstrzyga spełnialność formuły w postaci CNF.
// Wejście: n i m, a potem m klauzul zakończonych zerem; minus to negacja.
// Wyjście: TAK i wartości zmiennych od 1 do n albo NIE.
program Main;

{$mode objfpc}{$H+}

const
  MaxVariables = 500;

type
  TLiterals = array of Integer;
  TFormula = array of TLiterals;
  TLiteralFlags = array[-MaxVariables..MaxVariables] of Boolean;

function SimplifyFormula(const Formula: TFormula; Literal: Integer): TFormula;
var
  Clause, Remainder: TLiterals;
  ClauseCount, Size, Other: Integer;
  IsSatisfied: Boolean;
begin
  Result := nil;
  SetLength(Result, Length(Formula));
  ClauseCount := 0;
  for Clause in Formula do
  begin
    Remainder := Copy(Clause);
    Size := 0;
    IsSatisfied := False;
    for Other in Clause do
      if Other = Literal then
        IsSatisfied := True
      else if Other <> -Literal then
      begin
        Remainder[Size] := Other;
        Inc(Size);
      end;
    if not IsSatisfied then
    begin
      SetLength(Remainder, Size);
      Result[ClauseCount] := Remainder;
      Inc(ClauseCount);
    end;
  end;
  SetLength(Result, ClauseCount);
end;

function ChooseCandidates(const Formula: TFormula): TLiterals;
var
  Clause, Shortest: TLiterals;
  Present: TLiteralFlags;
  Literal: Integer;
begin
  Shortest := Formula[0];
  for Clause in Formula do
    if Length(Clause) < Length(Shortest) then
      Shortest := Clause;
  // Klauzula pusta nie daje żadnej możliwości, a jednostkowa tylko jedną.
  if Length(Shortest) <= 1 then
    Exit(Shortest);

  Present := Default(TLiteralFlags);
  for Clause in Formula do
    for Literal in Clause do
      Present[Literal] := True;
  // Negacji czystego literału nie trzeba próbować.
  for Clause in Formula do
    for Literal in Clause do
      if not Present[-Literal] then
        Exit([Literal]);
  Result := [Shortest[0], -Shortest[0]];
end;

// Literał oznaczamy jako prawdziwy po sukcesie, więc nie ma czego cofać.
function Dpll(const Formula: TFormula; var Model: TLiteralFlags): Boolean;
var
  Literal: Integer;
begin
  if Length(Formula) = 0 then
    Exit(True);
  for Literal in ChooseCandidates(Formula) do
    if Dpll(SimplifyFormula(Formula, Literal), Model) then
    begin
      Model[Literal] := True;
      Exit(True);
    end;
  Result := False;
end;

function ReadClause: TLiterals;
var
  Literal: Integer;
begin
  Result := nil;
  Read(Literal);
  while Literal <> 0 do
  begin
    Insert(Literal, Result, Length(Result));
    Read(Literal);
  end;
end;

var
  Formula: TFormula;
  Model: TLiteralFlags;
  N, M, I: Integer;
begin
  Read(N, M);
  SetLength(Formula, M);
  for I := 0 to M - 1 do
    Formula[I] := ReadClause;

  Model := Default(TLiteralFlags);
  if Dpll(Formula, Model) then
  begin
    WriteLn('TAK');
    for I := 1 to N do
    begin
      if I > 1 then
        Write(' ');
      Write(Ord(Model[I]));
    end;
    WriteLn;
  end
  else
    WriteLn('NIE');
end.
