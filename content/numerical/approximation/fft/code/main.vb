' Szybka transformata Fouriera i oparte na niej mnożenie wielomianów.
' Wejście: długości obu wielomianów, potem współczynniki od wyrazu wolnego.
' Wyjście: współczynniki iloczynu w jednym wierszu.
Option Strict On

Imports System
Imports System.Linq
Imports System.Numerics

Module Program
    Function ReverseBits(index As Integer, n As Integer) As Integer
        Dim reversed As Integer = 0
        While n > 1
            reversed = 2 * reversed + index Mod 2
            index \= 2
            n \= 2
        End While
        Return reversed
    End Function

    ' Długość ciągu musi być potęgą dwójki.
    Function Fft(a As Complex(), inverse As Boolean) As Complex()
        Dim n As Integer = a.Length
        Dim angle As Double = If(inverse, Math.Tau, -Math.Tau) / n
        ' Każdy pierwiastek liczymy osobno, żeby błędy się nie kumulowały.
        Dim roots(n \ 2 - 1) As Complex
        For k As Integer = 0 To roots.Length - 1
            roots(k) = Complex.FromPolarCoordinates(1, angle * k)
        Next
        Dim y(n - 1) As Complex
        For j As Integer = 0 To n - 1
            y(j) = a(ReverseBits(j, n))
        Next
        ' Bloki długości `half` są już gotowymi transformatami.
        Dim half As Integer = 1
        While half < n
            Dim stride As Integer = n \ (2 * half)
            For start As Integer = 0 To n - 1 Step 2 * half
                For k As Integer = 0 To half - 1
                    Dim p As Complex = y(start + k)
                    Dim t As Complex = roots(k * stride) * y(start + k + half)
                    y(start + k) = p + t
                    y(start + k + half) = p - t
                Next
            Next
            half *= 2
        End While
        If inverse Then
            Return Array.ConvertAll(y, Function(value) value / CDbl(n))
        End If
        Return y
    End Function

    Function EvaluateAtRoots(a As Integer(), n As Integer) As Complex()
        Dim padded(n - 1) As Complex
        For j As Integer = 0 To a.Length - 1
            padded(j) = New Complex(a(j), 0)
        Next
        Return Fft(padded, inverse:=False)
    End Function

    Function MultiplyPolynomials(a As Integer(), b As Integer()) As Long()
        ' Transformata musi pomieścić wszystkie współczynniki iloczynu.
        Dim productLength As Integer = a.Length + b.Length - 1
        Dim n As Integer = 1
        While n < productLength
            n *= 2
        End While
        Dim values As Complex() = EvaluateAtRoots(a, n)
        Dim bValues As Complex() = EvaluateAtRoots(b, n)
        For k As Integer = 0 To n - 1
            values(k) *= bValues(k)
        Next
        Return Fft(values, inverse:=True).
            Take(productLength).
            Select(Function(value) CLng(Math.Round(value.Real))).
            ToArray()
    End Function

    Sub Main()
        Dim tokens As String() = Console.In.ReadToEnd().Split(
            Array.Empty(Of Char)(), StringSplitOptions.RemoveEmptyEntries)
        Dim numbers As Integer() =
            Array.ConvertAll(tokens, Function(token) Integer.Parse(token))
        Dim aLength As Integer = numbers(0)
        Dim bLength As Integer = numbers(1)
        Dim a As Integer() = numbers.Skip(2).Take(aLength).ToArray()
        Dim b As Integer() = numbers.Skip(2 + aLength).Take(bLength).ToArray()
        Console.WriteLine(String.Join(" ", MultiplyPolynomials(a, b)))
    End Sub
End Module
