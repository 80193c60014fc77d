' Metoda Herona: przybliża pierwiastek kwadratowy, uśredniając boki.
' Wejście: n, dokładność względna (co najmniej 1e-15), a potem n liczb.
' Wyjście: pierwiastki w osobnych wierszach, BRAK dla liczby ujemnej.
Option Strict On

Imports System
Imports System.Globalization

Module Program
    ' Wymaga a >= 0.
    Function ComputeSqrtHeron(a As Double, epsilon As Double) As Double
        If a = 0 Then
            Return 0.0
        End If
        Dim x As Double = Math.Max(a, 1.0)
        Dim y As Double = a / x
        ' Prostokąt x na y ma pole a, więc pierwiastek leży między y i x.
        While x - y > epsilon * x
            x = (x + y) / 2
            y = a / x
        End While
        Return x
    End Function

    Sub Main()
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture
        Dim tokens As String() = Console.In.ReadToEnd().Split(
            Array.Empty(Of Char)(), StringSplitOptions.RemoveEmptyEntries)
        Dim epsilon As Double = Double.Parse(tokens(1))
        For i As Integer = 2 To tokens.Length - 1
            Dim a As Double = Double.Parse(tokens(i))
            If a < 0 Then
                Console.WriteLine("BRAK")
            Else
                Console.WriteLine(ComputeSqrtHeron(a, epsilon).ToString("F10"))
            End If
        Next
    End Sub
End Module
