' Równanie diofantyczne: rozwiązuje a * x + b * y = c w liczbach całkowitych.
' Wejście: liczba równań, a potem trójki a, b, c, gdzie a > 0 i b > 0.
' Wyjście: x, y, ich kroki i liczba rozwiązań nieujemnych albo BRAK.
Option Strict On

Imports System
Imports System.Globalization

' Opisuje pary (X + XStep * t, Y - YStep * t), gdzie 0 <= X < XStep.
Class Solution
    Property X As Long
    Property Y As Long
    Property XStep As Long
    Property YStep As Long
End Class

Module Program
    ' Wynik spełnia równość D = NWD(a, b) = a * U + b * V.
    Function ExtendedEuclid(
            a As Long, b As Long) As (D As Long, U As Long, V As Long)
        If b = 0 Then
            Return (a, 1L, 0L)
        End If
        Dim inner = ExtendedEuclid(b, a Mod b)
        Return (inner.D, inner.V, inner.U - (a \ b) * inner.V)
    End Function

    ' Zwraca Nothing, gdy równanie nie ma rozwiązań całkowitych.
    Function SolveDiophantine(a As Long, b As Long, c As Long) As Solution
        Dim identity = ExtendedEuclid(a, b)
        Dim d As Long = identity.D
        If c Mod d <> 0 Then
            Return Nothing
        End If
        Dim xStep As Long = b \ d
        ' Resztę bierzemy już przed mnożeniem, żeby uniknąć przepełnienia.
        Dim factor As Long = (c \ d) Mod xStep
        Dim x As Long = (identity.U * factor) Mod xStep
        If x < 0 Then
            x += xStep
        End If
        Return New Solution With {
            .X = x,
            .Y = (c - a * x) \ b,
            .XStep = xStep,
            .YStep = a \ d
        }
    End Function

    Function CountNonnegative(solution As Solution) As Long
        Return If(solution.Y < 0, 0L, solution.Y \ solution.YStep + 1)
    End Function

    Sub Main()
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture
        Dim tokens As String() = Console.In.ReadToEnd().Split(
            Array.Empty(Of Char)(), StringSplitOptions.RemoveEmptyEntries)
        Dim queryCount As Integer = Integer.Parse(tokens(0))
        For i As Integer = 0 To queryCount - 1
            Dim a As Long = Long.Parse(tokens(3 * i + 1))
            Dim b As Long = Long.Parse(tokens(3 * i + 2))
            Dim c As Long = Long.Parse(tokens(3 * i + 3))
            Dim solution As Solution = SolveDiophantine(a, b, c)
            If solution Is Nothing Then
                Console.WriteLine("BRAK")
            Else
                Dim count As Long = CountNonnegative(solution)
                With solution
                    Console.WriteLine($"{.X} {.Y} {.XStep} {.YStep} {count}")
                End With
            End If
        Next
    End Sub
End Module
