' Działania na ułamkach: liczy dokładnie i skraca każdy wynik.
' Wejście: liczba zapytań, a potem czwórki a b c d, czyli ułamki a/b i c/d.
' Wyjście: suma, różnica, iloczyn, iloraz (albo BRAK) i wynik porównania.
Option Strict On

Imports System
Imports System.Globalization
Imports System.Linq

Structure Fraction
    Public ReadOnly Numerator As Long
    Public ReadOnly Denominator As Long

    Sub New(numerator As Long, denominator As Long)
        If denominator = 0 Then
            Throw New DivideByZeroException("denominator is 0")
        End If
        ' Ujemny dzielnik przenosi minus z mianownika do licznika.
        Dim divisor = FindGcd(numerator, denominator) * Math.Sign(denominator)
        Me.Numerator = numerator \ divisor
        Me.Denominator = denominator \ divisor
    End Sub

    Shared Operator +(x As Fraction, y As Fraction) As Fraction
        Dim divisor As Long = FindGcd(x.Denominator, y.Denominator)
        Dim common As Long = (x.Denominator \ divisor) * y.Denominator
        Dim left As Long = x.Numerator * (common \ x.Denominator)
        Dim right As Long = y.Numerator * (common \ y.Denominator)
        Return New Fraction(left + right, common)
    End Operator

    Shared Operator -(x As Fraction, y As Fraction) As Fraction
        Return x + New Fraction(-y.Numerator, y.Denominator)
    End Operator

    Shared Operator *(x As Fraction, y As Fraction) As Fraction
        Return New Fraction(
            x.Numerator * y.Numerator, x.Denominator * y.Denominator)
    End Operator

    Shared Operator /(x As Fraction, y As Fraction) As Fraction
        Return x * New Fraction(y.Denominator, y.Numerator)
    End Operator

    Function CompareTo(other As Fraction) As Integer
        ' Mianowniki są dodatnie, więc mnożenie nie odwraca nierówności.
        Dim left As Long = Numerator * other.Denominator
        Dim right As Long = other.Numerator * Denominator
        Return Math.Sign(left - right)
    End Function

    Overrides Function ToString() As String
        Return $"{Numerator}/{Denominator}"
    End Function

    Private Shared Function FindGcd(a As Long, b As Long) As Long
        Return If(b = 0, Math.Abs(a), FindGcd(b, a Mod b))
    End Function
End Structure

Module Program
    Sub Main()
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture
        Dim tokens As String() = Console.In.ReadToEnd().Split(
            Array.Empty(Of Char)(), StringSplitOptions.RemoveEmptyEntries)
        Dim numbers = tokens.Skip(1).Select(Function(token) Long.Parse(token))
        For Each query As Long() In numbers.Chunk(4)
            Dim x As New Fraction(query(0), query(1))
            Dim y As New Fraction(query(2), query(3))
            Dim quotient = If(y.Numerator = 0, "BRAK", (x / y).ToString())
            Console.WriteLine(
                $"{x + y} {x - y} {x * y} {quotient} {x.CompareTo(y)}")
        Next
    End Sub
End Module
