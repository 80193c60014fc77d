' Chińskie twierdzenie o resztach: rozwiązuje układ kongruencji.
' Wejście: n, a potem n par: reszta i moduł.
' Wyjście: najmniejsze nieujemne rozwiązanie i okres albo BRAK.
Option Strict On

Imports System
Imports System.Globalization

Structure Congruence
    Public Remainder As Long
    Public Modulus As Long
End Structure

Module Program
    Function ChineseRemainder(congruences As Congruence()) As Congruence?
        Dim x As Long = 0
        Dim period As Long = 1
        ' Rozwiązania dotychczasowych kongruencji to liczby x + k * period.
        For Each entry As Congruence In congruences
            Dim modulus As Long = entry.Modulus
            Dim u As Long
            Dim gcd As Long = ComputeExtendedGcd(period, modulus, u)
            Dim difference As Long = ReduceModulo(entry.Remainder - x, modulus)
            If difference Mod gcd <> 0 Then
                Return Nothing
            End If
            Dim factor As Long = modulus \ gcd
            ' Reszta przed mnożeniem przez okres zapobiega przepełnieniu.
            Dim k As Long = ReduceModulo((difference \ gcd) * u, factor)
            x += k * period
            period *= factor
        Next
        Return New Congruence With {.Remainder = x, .Modulus = period}
    End Function

    ' Zwraca NWD(a, b) i zapisuje takie u, że u * a przystaje do NWD modulo b.
    Function ComputeExtendedGcd(a As Long, b As Long, ByRef u As Long) As Long
        u = 1
        Dim nextU As Long = 0
        While b <> 0
            Dim remainder As Long = a Mod b
            Dim coefficient As Long = u - (a \ b) * nextU
            a = b
            b = remainder
            u = nextU
            nextU = coefficient
        End While
        Return a
    End Function

    Function ReduceModulo(value As Long, modulus As Long) As Long
        Return (value Mod modulus + modulus) Mod modulus
    End Function

    Sub Main()
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture
        Dim tokens As String() = Console.In.ReadToEnd().Split(
            Array.Empty(Of Char)(), StringSplitOptions.RemoveEmptyEntries)
        Dim count As Integer = Integer.Parse(tokens(0))
        Dim congruences(count - 1) As Congruence
        For i As Integer = 0 To count - 1
            congruences(i).Remainder = Long.Parse(tokens(1 + 2 * i))
            congruences(i).Modulus = Long.Parse(tokens(2 + 2 * i))
        Next

        Dim result As Congruence? = ChineseRemainder(congruences)
        If result.HasValue Then
            Dim solution As Congruence = result.Value
            Console.WriteLine($"{solution.Remainder} {solution.Modulus}")
        Else
            Console.WriteLine("BRAK")
        End If
    End Sub
End Module
