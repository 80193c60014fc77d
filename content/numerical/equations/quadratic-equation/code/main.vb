' Równanie kwadratowe: wyznacza pierwiastki stabilnym wzorem.
' Wejście: n, a potem n trójek współczynników a, b, c (a różne od 0).
' Wyjście: dla każdego równania pierwiastki rosnąco albo BRAK.
Option Strict On

Imports System
Imports System.Globalization
Imports System.Linq

Module Program
    Function SolveQuadratic(a As Double, b As Double, c As Double) As Double()
        Dim discriminant As Double = b * b - 4 * a * c
        If discriminant < 0 Then
            Return Array.Empty(Of Double)()
        End If
        If discriminant = 0 Then
            Return {-b / (2 * a)}
        End If
        ' Oba składniki mają ten sam znak, więc ich cyfry się nie znoszą.
        Dim q As Double = -(b + Math.CopySign(Math.Sqrt(discriminant), b)) / 2
        Dim x1 As Double = q / a
        ' Iloczyn pierwiastków wynosi c / a.
        Dim x2 As Double = c / q
        Return {Math.Min(x1, x2), Math.Max(x1, x2)}
    End Function

    Function FormatRoot(root As Double) As String
        ' Ujemne zero wypisujemy bez minusa.
        Return If(root = 0, 0.0, root).ToString("F10")
    End Function

    Sub Main()
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture
        Dim tokens As String() = Console.In.ReadToEnd().Split(
            Array.Empty(Of Char)(), StringSplitOptions.RemoveEmptyEntries)
        For i As Integer = 1 To tokens.Length - 1 Step 3
            Dim roots As Double() = SolveQuadratic(
                Double.Parse(tokens(i)),
                Double.Parse(tokens(i + 1)),
                Double.Parse(tokens(i + 2)))
            Dim line As String =
                String.Join(" ", roots.Select(AddressOf FormatRoot))
            Console.WriteLine(If(roots.Length = 0, "BRAK", line))
        Next
    End Sub
End Module
